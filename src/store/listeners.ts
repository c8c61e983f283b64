import { registerAlertListeners } from '../alerts/listeners';
import { i18n } from '../i18n/i18n';
import { registerJournalListeners } from '../journal/listeners';
import { registerLibraryListeners } from '../library/listeners';
import { registerPremiumListeners } from '../premium/listeners';
import { selectLanguage } from '../settings/selectors';
import type { StartListening } from '../state/types';
import { registerWidgetListeners } from '../widgets/listeners';

export function registerLanguageListener(startListening: StartListening): void {
  startListening({
    predicate: (_, state) => selectLanguage(state) !== i18n.language,
    effect: async (_, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });
}

/** These write and schedule, so they are registered only after loading succeeded. */
export function registerSubjectListeners(startListening: StartListening): void {
  registerJournalListeners(startListening);
  registerPremiumListeners(startListening);
  registerLibraryListeners(startListening);
  registerAlertListeners(startListening);
  registerWidgetListeners(startListening);
}
