import axios from 'axios';

import { getServerAddresses } from './server';

/** The fields of `Rule` in server/tests/model_server.py. */
export interface ModelRule {
  /** The rule applies only to prompts that contain this text. Make it unique to the test. */
  marker: string;
  reply?: string | object;
  tool_calls?: { name: string; arguments: string | object }[];
  failure?: 'refusal' | 'http_error' | 'cut_stream' | 'stream_error' | 'no_tool_support';
  delay_seconds?: number;
  chunk_delay_seconds?: number;
  max_uses?: number;
}

export interface ModelRequest {
  model: string;
  messages: { role: string; content: string }[];
  tools?: { function: { name: string } }[];
}

export async function addModelRule(rule: ModelRule): Promise<void> {
  await axios.post(`${getServerAddresses().modelUrl}/rules`, rule);
}

/** Returns the bodies of the model requests whose prompt contains `marker`. */
export async function getModelRequests(marker: string): Promise<ModelRequest[]> {
  const url = `${getServerAddresses().modelUrl}/requests`;
  return (await axios.get<ModelRequest[]>(url, { params: { marker } })).data;
}
