import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { hasLocationPermission } from '../../services/location';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildChat, buildMember } from '../../testing/messages';
import { buildPlace, buildPlan, buildShow, FUTURE_START, NOOR, SAM } from '../../testing/plans';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { EditPlanScreen } from './EditPlanScreen';
import { HostEventScreen } from './HostEventScreen';
import { MakePlanScreen } from './MakePlanScreen';

jest.mock('../../services/location');

const PREFILL = { placeId: 'place-1', startsAt: FUTURE_START };

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeVenue(name: string) {
  await pressButton('Choose a place');
  const field = await screen.findByLabelText('Search or type a place');
  fireEvent.changeText(field, name);
  fireEvent(field, 'submitEditing');
}

async function waitForPlanRequest() {
  await waitFor(() => expect(getCurrentRoute().name).not.toBe('ScreenUnderTest'));
  return getRequestBodies('post', '/api/v1/plans').at(-1);
}

beforeEach(() => {
  jest.mocked(hasLocationPermission).mockResolvedValue(false);
  apiMock.onGet('/api/v1/friends').reply(200, { friends: [NOOR] });
  apiMock.onGet('/api/v1/places/place-1').reply(200, buildPlace());
  apiMock.onPost('/api/v1/plans').reply(201, buildPlan());
});

describe('Make plan', () => {
  it('sends the place, the suggested time and the picked friends', async () => {
    renderScreen(MakePlanScreen, PREFILL);

    fireEvent.press(await screen.findByRole('checkbox', { name: /Noor/ }));
    await pressButton('Invite 1 person');

    expect(await waitForPlanRequest()).toMatchObject({
      venue: { placeId: 'place-1' },
      startsAt: '2099-03-13T18:30:00.000Z',
      inviteeIds: [NOOR.id],
    });
  });

  it('invites the other members of the chat that it was opened from', async () => {
    const chat = buildChat({ members: [buildMember('Sam'), buildMember('Noor')] });
    apiMock.onGet(`/api/v1/chats/${chat.id}`).reply(200, chat);
    renderScreen(MakePlanScreen, { ...PREFILL, chatId: chat.id });

    await pressButton('Invite 1 person');

    expect(await waitForPlanRequest()).toMatchObject({ chatId: chat.id, inviteeIds: [NOOR.id] });
  });

  it('retries a failed request with the same client id', async () => {
    apiMock.onPost('/api/v1/plans').networkError();
    renderScreen(MakePlanScreen, PREFILL);
    await pressButton('Make plan and get link');
    await screen.findByText(/Can’t reach Emcee/);
    apiMock.onPost('/api/v1/plans').reply(201, buildPlan());

    await pressButton('Make plan and get link');

    expect(await waitForPlanRequest()).toEqual(getRequestBodies('post', '/api/v1/plans')[0]);
  });

  it('keeps the time when another day is picked', async () => {
    renderScreen(MakePlanScreen, PREFILL);

    fireEvent.press(await screen.findByRole('radio', { name: /^Today/ }));

    expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
    expect(screen.getByRole('button', { name: /(7|19):30.*change time/ })).toBeOnTheScreen();
  });

  it('asks for a place', async () => {
    renderScreen(MakePlanScreen);

    await pressButton('Make plan and get link');

    expect(screen.getByText('Choose a place first.')).toBeOnTheScreen();
  });

  it('refuses a time that has passed', async () => {
    apiMock.onGet('/api/v1/shows/show-1').reply(200, buildShow({ startsAt: '2020-01-01T19:00Z' }));
    renderScreen(MakePlanScreen, { showId: 'show-1' });

    await pressButton('Make plan and get link');

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });
});

describe('Host event', () => {
  it('sends the draft as the host edited it', async () => {
    const draft = { inviteText: 'Join us!', checklist: ['Ice', 'Cake'] };
    apiMock.onPost('/api/v1/event-drafts').reply(200, draft);
    renderScreen(HostEventScreen);
    await typeVenue('My flat');
    await pressButton('Draft the invite');

    fireEvent.changeText(await screen.findByLabelText('Invite text'), 'Come round!');
    await pressButton('Remove Ice');
    await pressButton('Make plan and get link');

    expect(await waitForPlanRequest()).toMatchObject({
      title: 'Birthday',
      occasion: 'birthday',
      inviteText: 'Come round!',
      checklist: ['Cake'],
    });
  });

  it('returns from the review to the details on Android back', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderScreen(HostEventScreen);
    await typeVenue('My flat');
    await pressButton('Draft the invite');
    await screen.findByText('Review your invite');

    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('button', { name: 'Draft the invite' })).toBeOnTheScreen();
  });

  it('leaves Android back to a screen that opens above the review', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderScreen(HostEventScreen);
    await typeVenue('My flat');
    const subscription = { remove: jest.fn() };
    jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce(subscription);
    await pressButton('Draft the invite');
    await screen.findByText('Review your invite');

    act(() => navigationRef.navigate('Friends'));

    expect(subscription.remove).toHaveBeenCalled();
  });

  it('offers a template when the model is down', async () => {
    apiMock.onPost('/api/v1/event-drafts').reply(503, { code: 'draft_unavailable' });
    renderScreen(HostEventScreen);
    await typeVenue('My flat');

    await pressButton('Draft the invite');

    expect(await screen.findByText(/here’s a template/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Cake and candles')).toBeOnTheScreen();
  });
});

it('renames a plan that has started without moving it', async () => {
  const plan = buildPlan({ creatorId: SAM.id, startsAt: '2020-01-01T19:00:00.000Z' });
  apiMock.onGet('/api/v1/plans/plan-1').reply(200, plan);
  apiMock.onPatch('/api/v1/plans/plan-1').reply(200, plan);
  renderScreen(EditPlanScreen, { planId: plan.id });

  fireEvent.changeText(await screen.findByLabelText('Name (optional)'), 'Supper');
  await pressButton('Save');

  await screen.findByText('Plan updated');
  expect(getRequestBodies('patch', '/api/v1/plans/plan-1')).toMatchObject([
    { title: 'Supper', startsAt: plan.startsAt },
  ]);
});
