export const HERCULES = 'dynastes-hercules';
export const ATLAS = 'chalcosoma-atlas';
/** The first species that is not free. */
export const PAID_SPECIES = 'dorcus-hopei';

/** The entitlement table of a family that owns the unlock. */
export const UNLOCKED = { isUnlocked: true, productId: 'unlock_all_beetles', verifiedAt: 0, source: 'purchase' };

export function createProgressRow(speciesId, fields = {}) {
  return {
    speciesId,
    seenCount: 0,
    firstSeenAt: null,
    isFavourite: false,
    feedCount: 0,
    lastFeedDate: null,
    dailyFeedCount: 0,
    quizAsked: 0,
    quizCorrect: 0,
    ...fields,
  };
}

export function createDailyStatRow(date, fields = {}) {
  return { date, seconds: 0, cardsViewed: 0, quizAsked: 0, quizCorrect: 0, categoryViews: {}, ...fields };
}
