import type {ReactElement, ReactNode} from 'react';
import {Keyboard} from 'react-native';
import type {SearchResult} from '../../../api/generated';
import SplitLayout from '../../../components/layout/SplitLayout';
import NoSelectionState from '../../../components/states/NoSelectionState';
import {useOpenDirectChannel} from '../../../hooks/queries/chat';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import {useOpenTarget} from '../../../hooks/useOpenTarget';
import {toTarget, type Target} from '../../../utils/links';
import ResultRow from './ResultRow';
import TargetPane from './TargetPane';

export type ResultRenderer = (result: SearchResult) => ReactElement;

export interface ResultListProps {
  query: string;
  renderResult: ResultRenderer;
}

interface ResultSelection {
  resultId: string;
  target: Target;
}

interface ResultSplitViewProps {
  children: (renderResult: ResultRenderer) => ReactNode;
}

/** A list whose rows open their result: beside the list on a tablet, and as a screen on a phone. */
export default function ResultSplitView({children}: ResultSplitViewProps): ReactElement {
  const openTarget = useOpenTarget();
  const openDirectChannel = useOpenDirectChannel();
  const {selection, openDetail, clearSelection} = useDetailSelection<ResultSelection>(({target}) => openTarget(target));

  function openResult(result: SearchResult): void {
    const showTarget = (target: Target): void => openDetail({resultId: result.id, target});
    Keyboard.dismiss();
    if (result.targetType === 'user') {
      openDirectChannel.mutate(result.id, {onSuccess: channel => showTarget({targetType: 'channel', id: channel.id})});
    } else {
      // A direct message that is still being opened must not replace this result.
      openDirectChannel.reset();
      showTarget(toTarget(result));
    }
  }

  const renderResult: ResultRenderer = result => (
    <ResultRow result={result} isSelected={result.id === selection?.resultId} onPress={() => openResult(result)} />
  );

  return (
    <SplitLayout
      detail={
        selection ? (
          <TargetPane key={selection.resultId} target={selection.target} onClose={clearSelection} />
        ) : (
          <NoSelectionState icon="text-box-search-outline" noun="result" />
        )
      }>
      {children(renderResult)}
    </SplitLayout>
  );
}
