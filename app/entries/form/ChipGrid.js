import { ChoiceField } from '@/components/fields/ChoiceField';
import { useFontScale } from '@/hooks/useFontScale';

/** A ChoiceField with chips of equal width. With enlarged text each chip fits its label instead. */
export function ChipGrid({ columnCount = 3, ...choiceProps }) {
  const isTextEnlarged = useFontScale() > 1;
  return <ChoiceField columnCount={isTextEnlarged ? undefined : columnCount} {...choiceProps} />;
}
