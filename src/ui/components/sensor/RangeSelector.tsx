import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDateTime } from '~/common/format/dates';
import { getRangePeriod, type ChartRange, type RangeKind } from '~/features/History/chartRange';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Icon } from '~/ui/presentation/Icon';
import { Row } from '~/ui/presentation/Row';
import { SegmentedControl } from '~/ui/presentation/SegmentedControl';
import { Stat } from '~/ui/presentation/Stat';

import { CustomRangeSheet } from './CustomRangeSheet';

const RANGE_KINDS: RangeKind[] = ['day', 'week', 'month', 'custom'];

interface RangeSelectorProps {
  range: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeSelector({ range, onChange }: RangeSelectorProps): ReactElement {
  const { t } = useTranslation(['sensor', 'common']);
  const language = useLanguage();
  const now = useServerNow();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SegmentedControl
        label={t('range.label')}
        options={RANGE_KINDS.map(kind => ({ value: kind, label: t(`range.${kind}`) }))}
        value={range.kind}
        onChange={kind => (kind === 'custom' ? setIsEditing(true) : onChange({ kind }))}
      />
      {range.kind === 'custom' && (
        <Card
          accessibilityLabel={t('common:format.range', {
            from: formatDateTime(language, range.period.from, now),
            to: formatDateTime(language, range.period.to, now),
          })}
          onPress={() => setIsEditing(true)}
        >
          <Row gap="sm">
            <Row flex={1} wrap gap="lg">
              {(['from', 'to'] as const).map(bound => (
                <Column key={bound} style={styles.bound}>
                  <Stat
                    label={t(`common:${bound}`)}
                    value={formatDateTime(language, range.period[bound], now)}
                  />
                </Column>
              ))}
            </Row>
            <Icon icon={Calendar} />
          </Row>
        </Card>
      )}
      {isEditing && (
        <CustomRangeSheet
          initialPeriod={getRangePeriod(range, now)}
          onClose={() => setIsEditing(false)}
          onApply={period => {
            setIsEditing(false);
            onChange({ kind: 'custom', period });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bound: { flexGrow: 1, flexShrink: 1 } });
