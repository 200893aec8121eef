import {useState} from 'react';
import {Text} from 'react-native';
import {useInlineStyles} from './inline_styles';

/** Hides `text` until it is tapped. */
export function Cloze({text}) {
  const styles = useInlineStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Text
      role="button"
      aria-label={isRevealed ? text : 'Show hidden text'}
      style={isRevealed ? styles.revealedCloze : styles.hiddenCloze}
      onPress={() => setIsRevealed(!isRevealed)}>
      {isRevealed ? text : '[\u00a0•\u00a0•\u00a0•\u00a0]'}
    </Text>
  );
}
