import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as location from '../../services/location';
import { useSearchAreaStore } from '../../stores/searchAreaStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import {
  buildOpeningDay,
  buildPlace,
  buildPlan,
  buildShow,
  buildWeeklyIdea,
  FUTURE_START,
} from '../../testing/plans';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { PlansHubScreen } from './PlansHubScreen';

jest.mock('../../services/location');

const LYON = { id: 1, name: 'Lyon', region: null, country: 'France', lat: 45.75, lng: 4.85 };
const resident = { user: buildUser({ homeCity: 'Lyon', lat: LYON.lat, lng: LYON.lng }) };

function mockPlaces() {
  const reason = { interest: 'food', freeAt: FUTURE_START, isOpen: true };
  apiMock.onGet('/api/v1/places').reply(200, {
    suggestions: [{ place: buildPlace(), distanceMeters: 450, reason }],
    categories: ['restaurant', 'park'],
  });
}

function mockIdeas(...ideas: object[]) {
  apiMock.onGet('/api/v1/weekly-ideas').reply(200, { ideas, nextIdeasAt: FUTURE_START });
}

async function submitCity(name: string) {
  const field = await screen.findByLabelText('City');
  fireEvent.changeText(field, name);
  fireEvent(field, 'submitEditing');
}

beforeEach(() => {
  useSearchAreaStore.setState({ area: null });
  jest.mocked(location.hasLocationPermission).mockResolvedValue(false);
});

describe('Picked for you', () => {
  it('explains a denied location and keeps the city field', async () => {
    jest.mocked(location.requestLocationPermission).mockResolvedValue(false);
    renderScreen(PlansHubScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));

    expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toBeOnTheScreen();
  });

  it('saves the first typed city as the home city', async () => {
    apiMock.onGet('/api/v1/cities').reply(200, { cities: [LYON] });
    apiMock.onPatch('/api/v1/me').reply(200, resident.user);
    mockPlaces();
    renderScreen(PlansHubScreen);

    await submitCity('lyon');

    expect(await screen.findByText('Nori')).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/api/v1/me')).toEqual([
      { homeCity: 'Lyon', lat: LYON.lat, lng: LYON.lng },
    ]);
  });

  it('loads the opening hours again after a failure', async () => {
    const hoursUrl = '/api/v1/places/place-1/opening-hours';
    apiMock.onGet(hoursUrl).reply(404);
    mockPlaces();
    renderScreen(PlansHubScreen, undefined, resident);
    fireEvent.press(await screen.findByRole('button', { name: 'Details' }));
    await screen.findByText('Couldn’t load the hours');
    apiMock.onGet(hoursUrl).reply(200, { days: [buildOpeningDay({ isAlwaysOpen: true })] });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Open 24 hours')).toBeOnTheScreen();
  });

  it('offers a choice for an ambiguous city', async () => {
    const paris = { ...LYON, name: 'Paris' };
    const texas = { ...paris, id: 2, region: 'Texas', country: 'United States' };
    apiMock.onGet('/api/v1/cities').reply(200, { cities: [paris, texas] });
    renderScreen(PlansHubScreen);

    await submitCity('Paris');

    expect(await screen.findByText('Texas, United States')).toBeOnTheScreen();
  });

  it('opens Make plan with the place and the time of its reason', async () => {
    mockPlaces();
    renderScreen(PlansHubScreen, undefined, resident);

    fireEvent.press(await screen.findByRole('button', { name: 'Make plan' }));

    expect(getCurrentRoute()).toEqual({
      name: 'MakePlan',
      params: { placeId: 'place-1', startsAt: FUTURE_START },
    });
  });

  it('requests the selected category', async () => {
    mockPlaces();
    renderScreen(PlansHubScreen, undefined, resident);

    fireEvent.press(await screen.findByRole('radio', { name: 'Outdoors' }));

    await waitFor(() => expect(apiMock.history.get.at(-1)?.params.category).toBe('park'));
  });

  it('loads the places on Retry after a failure', async () => {
    apiMock.onGet('/api/v1/places').networkError();
    renderScreen(PlansHubScreen, undefined, resident);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockPlaces();

    fireEvent.press(retryButton);

    expect(await screen.findByText('Nori')).toBeOnTheScreen();
  });
});

it.each([
  ['Pacific/Auckland', '2099-05-11T12:00:00Z'],
  ['Pacific/Honolulu', '2099-05-12T10:00:00Z'],
])('shows an all-day show in %s on its own date', async (timeZone, startsAt) => {
  const shows = [buildShow({ isAllDay: true, startsAt, timeZone })];
  apiMock.onGet('/api/v1/shows').reply(200, { shows, nextCursor: null });

  renderScreen(PlansHubScreen, { tab: 'shows' }, resident);

  expect(await screen.findByText(/(May 12|12 May) · All day/)).toBeOnTheScreen();
});

describe('Weekly', () => {
  it('offers to add a friend when there is no idea and no friend', async () => {
    mockIdeas();
    apiMock.onGet('/api/v1/friends').reply(200, { friends: [] });
    renderScreen(PlansHubScreen, { tab: 'weekly' });

    fireEvent.press(await screen.findByRole('button', { name: 'Add a friend' }));

    expect(getCurrentRoute().name).toBe('Friends');
  });

  it('offers the plan when an answer makes a match', async () => {
    mockIdeas(buildWeeklyIdea());
    const match = buildWeeklyIdea({ myAnswer: 'yes', isMatch: true });
    apiMock.onPut('/api/v1/weekly-ideas/idea-1/answer').reply(200, match);
    renderScreen(PlansHubScreen, { tab: 'weekly' });

    fireEvent.press(await screen.findByRole('radio', { name: 'Yes' }));

    expect(await screen.findByRole('button', { name: 'Make it a plan' })).toBeOnTheScreen();
  });

  it('opens the plan made from a match', async () => {
    mockIdeas(buildWeeklyIdea({ myAnswer: 'yes', isMatch: true }));
    apiMock.onPost('/api/v1/weekly-ideas/idea-1/plan').reply(200, buildPlan());
    renderScreen(PlansHubScreen, { tab: 'weekly' });

    fireEvent.press(await screen.findByRole('button', { name: 'Make it a plan' }));

    await waitFor(() => expect(getCurrentRoute().params).toEqual({ planId: 'plan-1' }));
  });
});
