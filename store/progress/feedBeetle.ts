import type { AppStore } from '../createAppStore';
import type { FeedOutcome } from './createProgress';

/** Records a feed and plays its sounds. */
export function feedBeetle({ progress, audio, services }: AppStore, speciesId: string): FeedOutcome {
  const outcome = progress.recordFeed(speciesId);
  switch (outcome) {
    case 'full':
      audio.speak(['phrases/full']);
      break;
    case 'fed':
      audio.playEffect('feed');
      break;
    case 'levelGained':
      audio.playEffect('celebration');
      audio.speak(['phrases/levelUp']);
      services.playHaptic('success');
      break;
    case 'celebrated':
      audio.playEffect('celebration');
      break;
  }
  return outcome;
}
