import { IsNull, LessThan, MoreThan, type EntityManager } from 'typeorm';
import { DAY_MS, HOUR_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { generateSecretToken, hashSecretToken } from '../../secretToken.js';
import { i18n } from '../../translations/i18n.js';
import { auditEvent } from '../audit/audit.service.js';
import type { Mailer } from '../mail/mailer.js';
import { renderMail } from '../mail/renderMail.js';
import { User } from '../user/user.entity.js';
import { hashPassword } from './password.js';
import { PasswordLink, type PasswordLinkPurpose } from './passwordLink.entity.js';
import { revokeSessions } from './session.service.js';

export const PASSWORD_PAGE_PATH = '/auth/password';

const LINK_LIFETIMES_MS: Record<PasswordLinkPurpose, number> = {
  reset: HOUR_MS,
  invitation: 7 * DAY_MS,
};

export interface LinkSender {
  mailer: Mailer;
  publicUrl: string;
}

export interface ValidPasswordLink {
  purpose: PasswordLinkPurpose;
  user: User;
}

/** Returns the link's expiry time. Earlier links stay valid, so another client cannot revoke them. */
export async function sendPasswordLink(
  manager: EntityManager,
  { mailer, publicUrl }: LinkSender,
  { purpose, user }: ValidPasswordLink,
  now: Date
): Promise<Date> {
  const token = generateSecretToken();
  const expiresAt = new Date(now.getTime() + LINK_LIFETIMES_MS[purpose]);
  const tokenHash = hashSecretToken(token);
  await manager.delete(PasswordLink, { userId: user.id, expiresAt: LessThan(now) });
  await manager.insert(PasswordLink, { tokenHash, userId: user.id, purpose, expiresAt });

  const t = i18n.getFixedT(user.locale, 'password');
  // `lang` is for the page of a used or expired link, which has no user.
  const url = `${publicUrl}${PASSWORD_PAGE_PATH}?lang=${user.locale}&token=${token}`;
  await mailer.send(
    renderMail({
      to: user.email,
      locale: user.locale,
      subject: t(`${purpose}.subject`),
      heading: t(`${purpose}.title`),
      paragraphs: [
        t('greeting', { name: user.displayName }),
        t(`${purpose}.body`, { email: user.email }),
      ],
      action: { label: t(`${purpose}.action`), url },
      note: t(`${purpose}.note`),
    })
  );
  return expiresAt;
}

/** Does nothing for an unknown address or a disabled account. */
export async function sendPasswordReset(context: ServerContext, email: string): Promise<void> {
  const { manager } = context.dataSource;
  const user = await manager.findOneBy(User, { email, disabledAt: IsNull() });
  if (!user) return;
  const sender = { mailer: context.mailer, publicUrl: context.config.PUBLIC_URL };
  await sendPasswordLink(manager, sender, { purpose: 'reset', user }, context.clock.now());
}

/** Does not invalidate the link, because mail scanners open links before the user does. */
export async function findValidPasswordLink(
  { dataSource: { manager }, clock }: ServerContext,
  token: string
): Promise<ValidPasswordLink | null> {
  const link = await manager.findOneBy(PasswordLink, {
    tokenHash: hashSecretToken(token),
    expiresAt: MoreThan(clock.now()),
  });
  const user = link && (await manager.findOneBy(User, { id: link.userId, disabledAt: IsNull() }));
  return user && { purpose: link.purpose, user };
}

/** Returns false when a concurrent request has used the link. */
export async function setPasswordByLink(
  { dataSource, clock }: ServerContext,
  token: string,
  { purpose, user }: ValidPasswordLink,
  password: string
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  const now = clock.now();
  return dataSource.transaction(async manager => {
    // Serialises requests with different links of one user.
    await manager.findOne(User, { where: { id: user.id }, lock: { mode: 'for_no_key_update' } });
    if (!(await manager.existsBy(PasswordLink, { tokenHash: hashSecretToken(token) }))) {
      return false;
    }
    await manager.delete(PasswordLink, { userId: user.id });
    await manager.update(User, user.id, { passwordHash });
    await revokeSessions(manager, user.id, now);
    await auditEvent(
      { manager, actor: user.email, now },
      {
        subjectType: 'user',
        subjectId: user.id,
        action: 'set-password',
        oldValues: { hasPassword: user.passwordHash !== null },
        newValues: { hasPassword: true, linkPurpose: purpose },
      }
    );
    return true;
  });
}
