import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { tw } from '@/styles/tw';

interface SectionActionProps {
  text: string;
  /** What the action applies to. Screen readers read it after `text`. */
  subject: string;
  onPress: () => void;
}

/** A text button at the trailing edge of a `SectionTitle`. */
export function SectionAction({ text, subject, onPress }: SectionActionProps) {
  return (
    <Touchable
      aria-label={`${text} ${subject}`}
      onPress={onPress}
      style={tw`-mr-4 min-h-11 justify-center px-4`}
    >
      <AppText variant="label" color="highlight" isBold>
        {text}
      </AppText>
    </Touchable>
  );
}
