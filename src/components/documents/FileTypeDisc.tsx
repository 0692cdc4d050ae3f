import type {ReactElement} from 'react';
import type {IconName} from '../primitives/Icon';
import IconDisc from '../primitives/IconDisc';
import type {Tone} from '../primitives/tones';

const FILE_TYPE_STYLES: {pattern: RegExp; icon: IconName; tone: Tone}[] = [
  {pattern: /\.pdf$/i, icon: 'file-pdf-box', tone: 'danger'},
  {pattern: /\.(do[ct][xm]?|o[dt]t|rtf|pages|wpd)$/i, icon: 'file-word-box', tone: 'accent'},
  {pattern: /\.(xl[st][xmb]?|o[dt]s|[ct]sv|numbers)$/i, icon: 'file-excel-box', tone: 'success'},
  {pattern: /\.(p(pt|ps|ot)[xm]?|o[dt]p|key)$/i, icon: 'file-powerpoint-box', tone: 'warning'},
  {pattern: /\.(png|jpe?g|gif|webp|hei[cf]|avif|tiff?|bmp|svg)$/i, icon: 'image', tone: 'success'},
];

interface FileTypeDiscProps {
  name: string;
}

export default function FileTypeDisc({name}: FileTypeDiscProps): ReactElement {
  const style = FILE_TYPE_STYLES.find(({pattern}) => pattern.test(name));
  return <IconDisc isSquare icon={style?.icon ?? 'file-document-outline'} tone={style?.tone ?? 'neutral'} />;
}
