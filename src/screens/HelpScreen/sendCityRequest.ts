import {i18n} from '@/i18n';
import type {Services} from '@/services/Services';

/** Opens the mail app, or the share sheet when the build has no address or the device no mail app. */
export async function sendCityRequest(
  {config, sharing}: Services,
  city: string,
): Promise<void> {
  const address = config.supportEmail;
  const subject = i18n.t('help.cityRequest.subject');
  const body = i18n.t('help.cityRequest.body', {city});
  if (address === null) {
    return sharing.shareText(subject, body);
  }
  try {
    await sharing.composeMail(address, subject, body);
  } catch {
    const recipient = i18n.t('help.cityRequest.recipient', {address});
    await sharing.shareText(subject, `${body}\n\n${recipient}`);
  }
}
