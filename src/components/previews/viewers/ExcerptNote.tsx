import type {ReactElement} from 'react';
import PreviewNote from '../PreviewNote';

export default function ExcerptNote(): ReactElement {
  return <PreviewNote message="This file is too large to show in full. Download it to see the rest." />;
}
