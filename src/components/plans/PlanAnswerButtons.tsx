import type { Plan, PlanAnswer } from '../../api/plans';
import { useOpenChat } from '../../hooks/chats/useOpenChat';
import { useAnswerPlan } from '../../hooks/plans/usePlanActions';
import type { ButtonProps } from '../Button';
import { AnswerButtons } from './AnswerButtons';

interface PlanAnswerButtonsProps {
  plan: Plan;
  size?: ButtonProps['size'];
  /** The chat in which the buttons are shown. A Yes opens the plan's chat unless it is this one. */
  currentChatId?: string;
}

export function PlanAnswerButtons({ plan, size, currentChatId }: PlanAnswerButtonsProps) {
  const openChat = useOpenChat();
  const answerPlan = useAnswerPlan(plan.id);

  // A Yes can unmount these buttons, and `mutate` would then drop its callback.
  const submitAnswer = async (answer: PlanAnswer) => {
    if (answer === plan.myAnswer) return;
    // The query client reports a failure.
    const answeredPlan = await answerPlan.mutateAsync(answer).catch(() => null);
    const chatId = answeredPlan?.chatId;
    if (answer === 'yes' && chatId && chatId !== currentChatId) openChat(chatId);
  };

  return (
    <AnswerButtons
      size={size}
      value={plan.myAnswer}
      pendingValue={answerPlan.isPending ? answerPlan.variables : undefined}
      onAnswer={(answer) => void submitAnswer(answer)}
    />
  );
}
