import type {ReactElement} from 'react';
import Card from '../primitives/Card';
import Text from '../primitives/Text';

interface TextCardProps {
  title: string;
  /** The card is left out when this is empty. */
  text: string | null;
}

export default function TextCard({title, text}: TextCardProps): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <Card className="gap-1">
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
