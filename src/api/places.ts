import { api, type Schemas } from './client';

export type City = Schemas['City'];
export type OpeningDay = Schemas['OpeningDay'];
export type Place = Schemas['Place'];
export type PlaceCategory = Place['category'];
export type PlaceReason = Schemas['PlaceReason'];
export type PlaceSuggestion = Schemas['PlaceSuggestion'];
export type Show = Schemas['Show'];

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PlaceFilter {
  category?: PlaceCategory;
  query?: string;
}

export async function searchCities(query: string, signal?: AbortSignal) {
  return (await api.get('/api/v1/cities', { query: { query }, signal })).cities;
}

export async function fetchNearestCity({ lat, lng }: Coordinates) {
  return (await api.get('/api/v1/cities/nearest', { query: { lat, lng } })).city;
}

export function fetchPlaceSuggestions(
  { lat, lng }: Coordinates,
  filter: PlaceFilter,
  signal?: AbortSignal,
) {
  return api.get('/api/v1/places', { query: { lat, lng, ...filter }, signal });
}

export function fetchPlace(placeId: string) {
  return api.get('/api/v1/places/{place_id}', { path: { place_id: placeId } });
}

export async function fetchOpeningDays(placeId: string, signal?: AbortSignal) {
  const path = { place_id: placeId };
  return (await api.get('/api/v1/places/{place_id}/opening-hours', { path, signal })).days;
}

export function fetchShows({ lat, lng }: Coordinates, after?: string) {
  return api.get('/api/v1/shows', { query: { lat, lng, after } });
}

export function fetchShow(showId: string) {
  return api.get('/api/v1/shows/{show_id}', { path: { show_id: showId } });
}
