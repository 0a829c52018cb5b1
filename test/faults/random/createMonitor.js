import { ALL_SPECIES } from '../../../store/catalog/catalog';

const PAID_IDS = new Set(ALL_SPECIES.filter(({ isFree }) => !isFree).map(({ id }) => id));

/**
 * Checks what must hold after any action, and counts what the run reached.
 * It keeps its own record of the gate, so that it does not trust the app's authorization.
 */
export function createMonitor({ billing, audio }) {
  const violations = [];
  const visitCounts = {};
  let currentStates = [];
  let isGateOpen = false;
  let billingCallCount = 0;
  let previous;

  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    globalThis[name] = function recordRequest() {
      violations.push(`Network request through ${name}`);
    };
  }
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => violations.push(`console.${level}: ${parts.join(' ')}`));
  }
  for (const method of ['buy', 'restore']) {
    const callBilling = billing[method];
    billing[method] = async (...parameters) => {
      billingCallCount++;
      const result = await callBilling(...parameters);
      billingCallCount--;
      countVisit(`${method}: ${result.outcome ?? result}`);
      return result;
    };
  }

  function countVisit(state) {
    visitCounts[state] = (visitCounts[state] ?? 0) + 1;
  }

  function countNewStates(states) {
    for (const state of states) {
      if (!currentStates.includes(state)) countVisit(state);
    }
    currentStates = states;
  }

  function checkInvariants({ store }, view) {
    const { t } = store.localization.getLocale();
    const { isUnlocked } = store.entitlement.table.getState();
    const { isMuted } = store.settings.table.getState();
    const isResting = store.timer.table.getState().rest !== null;
    const isParentScreen = view.pathname.startsWith('/parent');
    const isChildScreen = !isParentScreen && view.pathname !== '/gate';
    const playedSources = audio.playedSources.splice(0);

    if (view.texts.includes(t('error.title'))) violations.push('The error screen is shown');
    if (view.controls.length === 0) violations.push('The screen has no control');
    if (isParentScreen && !isGateOpen) violations.push(`${view.pathname} is open without the gate`);
    if (isResting && isChildScreen && !view.texts.includes(t('rest.title'))) violations.push('Rest is bypassed');
    if (isUnlocked && !billing.options.getState().isOwned) violations.push('The app is unlocked without a purchase');
    if (!isUnlocked) {
      // The grid, the Collection and the Purchase screen show thumbnails of locked species.
      const showsOnlyPlayableSpecies = /^\/(beetle|flashcards|quiz)/.test(view.pathname);
      const images = view.imageSources.filter((source) => source.startsWith('images/large/'));
      const sources = [...images, ...(previous?.isUnlocked ? [] : playedSources)];
      if (showsOnlyPlayableSpecies) sources.push(...view.visibleImageSources);
      for (const source of sources.filter(isPaidSource)) violations.push(`${source} is used without the entitlement`);
    }
    if (isMuted) {
      const sources = [...audio.playingSources.values(), ...(previous?.isMuted ? playedSources : [])];
      for (const source of sources) violations.push(`${source} plays while muted`);
    }
    if (violations.length > 0) throw new Error(violations.join('\n'));

    if (!isParentScreen) isGateOpen = false;
    previous = { isUnlocked, isMuted };
    const flags = { unlocked: isUnlocked, muted: isMuted, dialog: Boolean(view.closeDialog) };
    const screenName = isResting && isChildScreen ? 'rest' : view.pathname.replace(/^\/beetle\/.*/, '/beetle/[id]');
    countNewStates([screenName, ...Object.keys(flags).filter((name) => flags[name])]);
  }

  return {
    visitCounts,
    checkInvariants,
    openGate: () => void (isGateOpen = true),
    closeGate: () => void (isGateOpen = false),
    isBillingBusy: () => billingCallCount > 0,
  };
}

function isPaidSource(source) {
  return PAID_IDS.has(source.replace(/^.*\/|\.\w+$/g, ''));
}
