import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Plan } from '../../api/plans';
import { saveTextFile } from '../../services/textFiles';
import { apiMock } from '../../testing/apiMock';
import { buildPlan, SAM } from '../../testing/plans';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { PlanInviteScreen } from './PlanInviteScreen';
import { PlanScreen } from './PlanScreen';

jest.mock('../../services/textFiles');

async function renderPlan(overrides: Partial<Plan> = {}) {
  apiMock.onGet('/api/v1/plans/plan-1').reply(200, buildPlan(overrides));
  renderScreen(PlanScreen, { planId: 'plan-1' });
  await screen.findByText('Ramen night');
}

it('says that the plan’s show is cancelled', async () => {
  await renderPlan({ state: 'on', isShowCancelled: true });

  expect(screen.getByText('Show canceled')).toBeOnTheScreen();
});

it('opens the plan’s chat after Yes', async () => {
  const answeredPlan = buildPlan({ state: 'on', myAnswer: 'yes', chatId: 'chat-1' });
  apiMock.onPut('/api/v1/plans/plan-1/answer', { answer: 'yes' }).reply(200, answeredPlan);
  await renderPlan();

  fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { chatId: 'chat-1' } }),
  );
});

it('is read-only offline', async () => {
  await renderPlan();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('radio', { name: 'Yes' })).toBeDisabled();
});

it('takes no answer once cancelled', async () => {
  await renderPlan({ state: 'cancelled' });

  expect(screen.queryByRole('radio', { name: 'Yes' })).toBeNull();
});

it('shows nobody as going once cancelled', async () => {
  await renderPlan({ state: 'cancelled' });

  expect(screen.queryByText(/going/i)).toBeNull();
});

it('cancels the plan after the host confirms', async () => {
  apiMock.onPost('/api/v1/plans/plan-1/cancel').reply(200, buildPlan({ state: 'cancelled' }));
  await renderPlan({ creatorId: SAM.id, myAnswer: 'yes' });

  fireEvent.press(screen.getByRole('button', { name: 'Plan options' }));
  fireEvent.press(await screen.findByText('Cancel plan'));
  await screen.findByText('Cancel this plan?');
  fireEvent.press(screen.getByLabelText('Cancel plan'));

  expect(await screen.findByText('Canceled')).toBeOnTheScreen();
});

it('passes the calendar file to the device', async () => {
  apiMock.onGet('/api/v1/plans/plan-1/calendar').reply(200, 'BEGIN:VCALENDAR');
  await renderPlan();

  fireEvent.press(screen.getByText('Add to calendar'));

  await waitFor(() =>
    expect(saveTextFile).toHaveBeenCalledWith('emcee-plan.ics', 'BEGIN:VCALENDAR', 'text/calendar'),
  );
});

it('links to the user’s plans when the plan is not found', async () => {
  apiMock.onGet('/api/v1/plans/plan-1').reply(404, { code: 'plan_not_found' });
  renderScreen(PlanScreen, { planId: 'plan-1' });

  fireEvent.press(await screen.findByRole('button', { name: 'See your plans' }));

  expect(getCurrentRoute()).toEqual({ name: 'Plans', params: { tab: 'yours' } });
});

it('links to the app from an expired link', async () => {
  apiMock.onGet('/api/v1/plan-invites/ABCD2345').reply(410, { code: 'invite_expired' });

  renderScreen(PlanInviteScreen, { code: 'ABCD2345' }, { user: null });

  expect(await screen.findByRole('button', { name: 'Open Emcee' })).toBeOnTheScreen();
});
