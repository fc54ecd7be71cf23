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

export function describeSlot({ sport, slotMinutes }: Facility): string {
  return i18n.t('catalogue.facility.slot', {
    sport: i18n.t(`common.sports.${sport}`),
    slotMinutes,
  });
}

export function describeFacility(facility: Facility): string {
  return `${describeSlot(facility)} · ${describePrice(facility.pricePerSlotCents)}`;
}
