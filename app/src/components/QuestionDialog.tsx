import { useQuestion } from '@/stores/question';

import { Button } from './Button';
import { Popup } from './Popup';
import { Text } from './Text';

/** Shows the question that `ask` has put. */
export function QuestionDialog() {
  const question = useQuestion(state => state.open);
  if (!question) {
    return null;
  }
  const { title, message, answers, dismiss = 'Cancel', choose } = question;
  return (
    <Popup title={title} dismiss={dismiss} onDismiss={() => choose()}>
      {!!message && (
        <Text selectable centered>
          {message}
        </Text>
      )}
      {answers.map(({ label, look }, index) => (
        <Button
          key={index}
          block
          label={label}
          look={look}
          onPress={() => choose(index)}
        />
      ))}
    </Popup>
  );
}
