import { useFocusScope } from '../../context/FocusScope.jsx';
import { AppText } from './AppText.jsx';

/** The main heading of a view or sheet; it receives the screen reader focus when that opens. */
export function Heading(textProps) {
  const { setHeadingElement } = useFocusScope();
  return (
    <AppText ref={setHeadingElement} accessible role="heading" variant="title" {...textProps} />
  );
}
