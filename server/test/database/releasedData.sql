-- Rows that version 1.0.0 wrote, from pg_dump. Never edit them: a migration must convert them.

INSERT INTO customer (id, name) VALUES
  ('15b90190-420a-4189-9c4d-cbd3d3ca0fa5', 'Delta Pharma');

INSERT INTO app_user (id, email, display_name, role, customer_id, scope_site_ids, scope_room_ids, locale, password_hash, disabled_at) VALUES
  ('c20a243d-166c-4713-9dce-f0023157d238', 'manager@example.com', 'Warehouse manager', 'manager', '15b90190-420a-4189-9c4d-cbd3d3ca0fa5', '{}', '{}', 'en', '$argon2id$v=19$m=19456,t=2,p=1$Az83PS56if3oL5WvyYOS8A$UsnpvH0eLxP2efAcaWXwOApLReUBbnNAJudnun/lLsk', NULL);

INSERT INTO site (id, customer_id, name, branch_code) VALUES
  ('572d3c82-8ed6-4e68-8311-c067465c00d2', '15b90190-420a-4189-9c4d-cbd3d3ca0fa5', 'Central Warehouse', 'fe16155e');

INSERT INTO room (id, customer_id, site_id, name, type) VALUES
  ('2447421a-fb9b-472b-a07a-52c9f732a318', '15b90190-420a-4189-9c4d-cbd3d3ca0fa5', '572d3c82-8ed6-4e68-8311-c067465c00d2', 'Vaccine cold room', 'cold_room');

INSERT INTO subscription (id, customer_id, plan, start_date, end_date) VALUES
  ('5521cf3b-3f27-4ca8-a6ef-e2ae1a67101a', '15b90190-420a-4189-9c4d-cbd3d3ca0fa5', 'Standard', '2026-06-01', '2027-05-31');

INSERT INTO sensor (temp_min, temp_max, hum_min, hum_max, caution_margin, id, customer_id, room_id, subscription_id, name, imei, model, device_key_hash, offline_after_min, alarm_delay_min, retired_at) VALUES
  (2, 8, NULL, NULL, 1, '1399292a-3675-4125-aa9b-a69a4ba3192f', '15b90190-420a-4189-9c4d-cbd3d3ca0fa5', '2447421a-fb9b-472b-a07a-52c9f732a318', '5521cf3b-3f27-4ca8-a6ef-e2ae1a67101a', 'Door side', '351569321980058', 'FL-200', 'eddd648504119a21706786ffbb7a0e430d9009f2ed3b3c0aeb22ed05ffa275bc', 30, 0, NULL);

INSERT INTO alert (id, sensor_id, severity, metric, status, direction, value, peak_value, threshold, last_reading_at, started_at, ended_at, end_reason, raised_at, notified_at, acknowledged_by, acknowledged_at, resolved_by, resolved_at, last_breach_at, recovering_since, normal_since) VALUES
  ('61127c6e-f137-4d20-895d-e42d2638e617', '1399292a-3675-4125-aa9b-a69a4ba3192f', 'critical', 'temperature', 'open', 'above', 9, 9.5, 8, NULL, '2027-01-10 11:50:00+00', NULL, NULL, '2027-01-10 11:50:00+00', '2027-01-10 11:50:00+00', NULL, NULL, NULL, NULL, '2027-01-10 11:55:00+00', NULL, NULL);

INSERT INTO alert_action (id, alert_id, user_id, note, created_at, received_at) VALUES
  ('4ec1712e-6b24-406d-b494-496c7f9600ad', '61127c6e-f137-4d20-895d-e42d2638e617', 'c20a243d-166c-4713-9dce-f0023157d238', 'Closed the door', '2027-01-10 11:55:00+00', '2027-01-10 11:55:00+00');

INSERT INTO device (token, user_id, platform, locale, time_zone, allows_critical_alerts, apns_environment, registered_at, test_alarm_at) VALUES
  ('stored-push-token', 'c20a243d-166c-4713-9dce-f0023157d238', 'android', 'en', 'UTC', false, 'production', '2027-01-10 11:40:00+00', NULL);

INSERT INTO mute (id, user_id, kind, starts_at, ends_at) VALUES
  ('e4c919db-3c96-419e-9e26-4bdfb7ddf182', 'c20a243d-166c-4713-9dce-f0023157d238', 'notifications', '2027-01-10 11:55:00+00', '2027-01-11 00:00:00+00');

INSERT INTO reading (sensor_id, at, temperature, humidity, battery, signal) VALUES
  ('1399292a-3675-4125-aa9b-a69a4ba3192f', '2027-01-10 11:45:00+00', 5, 52, 88, 3),
  ('1399292a-3675-4125-aa9b-a69a4ba3192f', '2027-01-10 11:50:00+00', 9, 52, 88, 3),
  ('1399292a-3675-4125-aa9b-a69a4ba3192f', '2027-01-10 11:55:00+00', 9.5, 52, 88, 3);

INSERT INTO sensor_limit (temp_min, temp_max, hum_min, hum_max, caution_margin, sensor_id, valid_from, offline_after_min) VALUES
  (2, 8, NULL, NULL, 1, '1399292a-3675-4125-aa9b-a69a4ba3192f', '2027-01-10 11:40:00+00', 30);

INSERT INTO sensor_status (sensor_id, temperature, humidity, battery, signal, last_reading_at, reading_state, first_seen_at, last_humidity_at, humidity_missing_since, limits_changed_at, past_alarm_at) VALUES
  ('1399292a-3675-4125-aa9b-a69a4ba3192f', 9.5, 52, 88, 3, '2027-01-10 11:55:00+00', 'danger', '2027-01-10 11:45:00+00', '2027-01-10 11:55:00+00', NULL, NULL, NULL);

INSERT INTO session (id, user_id, token_hash, previous_token_hash, expires_at) VALUES
  ('b42eaf17-cc9b-4633-9ac0-308d54bd8860', 'c20a243d-166c-4713-9dce-f0023157d238', '35a8b21eeaf4b9a7987294905134a8360504da3bc98b812fda65f6f0a8255e35', NULL, '2028-01-10 11:55:00+00');

INSERT INTO pgboss.job (name, priority, retry_limit, expire_in, policy, data) VALUES
  ('push-android', 1, 100, '00:00:30', 'standard', '{"dueAt": "2027-01-10T11:50:00.000Z", "reason": "alert", "ringId": "37156045-a315-4b5b-82c9-bdcaeee3ef0e", "userId": "c20a243d-166c-4713-9dce-f0023157d238", "alertId": "61127c6e-f137-4d20-895d-e42d2638e617", "createdAt": "2027-01-10T11:50:00.000Z", "isRepeated": false, "deviceToken": "stored-push-token", "repeatIndex": 0, "attemptNumber": 1}');
