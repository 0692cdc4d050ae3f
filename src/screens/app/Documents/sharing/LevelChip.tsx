import type {ReactElement} from 'react';
import type {PermissionLevel} from '../../../../api/generated';
import StatusChip from '../../../../components/primitives/StatusChip';
import type {Tone} from '../../../../components/primitives/tones';
import {LEVEL_LABELS} from './accessLabels';

const LEVEL_TONES: Record<PermissionLevel, Tone> = {view: 'neutral', edit: 'accent', manage: 'success'};

interface LevelChipProps {
  level: PermissionLevel;
}

export default function LevelChip({level}: LevelChipProps): ReactElement {
  return <StatusChip label={LEVEL_LABELS[level]} tone={LEVEL_TONES[level]} className="max-w-[40%]" />;
}
