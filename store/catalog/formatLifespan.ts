import type { TFunction } from 'i18next';
import type { Range } from './catalog';

export function formatLifespan({ min, max }: Range, t: TFunction): string {
  if (max === 0) return t('detail.lifespanUnderMonth');
  if (min === 0) return t('detail.lifespanUpTo', { count: max });
  return min === max ? t('detail.lifespanAbout', { count: max }) : t('detail.lifespanRange', { min, count: max });
}
