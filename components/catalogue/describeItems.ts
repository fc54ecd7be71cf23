import type { Activity, Facility } from '@/domain/catalogue/schemas';
import { i18n } from '@/locales/i18n';

export function describePrice(priceCents: number): string {
  return priceCents === 0 ? i18n.t('catalogue.free') : i18n.t('catalogue.price', { priceCents });
}

export function describeActivity({ durationMin, capacity, priceCents }: Activity): string {
  return i18n.t('catalogue.activity.summary', {
    durationMin,
    count: capacity,
    price: describePrice(priceCents),
  });
}

export function describeFacility({ sport, slotMinutes, pricePerSlotCents }: Facility): string {
  return i18n.t('catalogue.facility.summary', {
    sport: i18n.t(`common.sports.${sport}`),
    slotMinutes,
    price: describePrice(pricePerSlotCents),
  });
}
