import {create} from 'zustand';

/** Whether the administrator has hidden the first steps on Home. */
export const useFirstStepsStore = create<{isDismissed: boolean}>(() => ({isDismissed: false}));

export function dismissFirstSteps(): void {
  useFirstStepsStore.setState({isDismissed: true});
}
