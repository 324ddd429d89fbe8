-- A few rows of the demo data, in the schema of migration 0001. Later migrations must not edit it.
INSERT INTO jobs (id, job_type, payload, due_at, trigger_at, attempt_count) VALUES
  ('00000000-0000-0000-0000-000000000001', 'games.deadline', '{"due_at": "2027-01-11T02:20:00.410902+00:00", "chat_id": "00000000-0000-0000-0000-000000000002", "game_id": "00000000-0000-0000-0000-000000000003"}', '2027-01-11 02:20Z', '2027-01-11 02:19Z', 0);
INSERT INTO places (id, source_id, name, search_name, category, specialty, lat, lng, mercator_y, address, website, phone, opening_hours, time_zone, country_code) VALUES
  ('00000000-0000-0000-0000-000000000004', 'demo/2996944/5', 'Jardin des Ombrelles', 'jardin des ombrelles', 'park', NULL, 45.77581395542226, 4.828187979147994, 51.603683271181225, '27 Quai des Lanternes, Lyon', 'https://jardin-des-ombrelles.example', '04 65 71 00 17', '07:00-20:00', 'Europe/Paris', 'FR'),
  ('00000000-0000-0000-0000-000000000005', 'demo/2996944/0', 'Nori', 'nori', 'restaurant', 'Ramen', 45.768, 4.8357, 51.59248073319509, '12 Rue des Tables, Lyon', 'https://nori.example', '04 65 71 00 12', 'Tu-Su 12:00-14:30,19:30-23:00', 'Europe/Paris', 'FR');
INSERT INTO shows (id, city_id, city, uid, recurrence_id, title, venue, starts_at, is_all_day, time_zone, url, is_cancelled) VALUES
  ('00000000-0000-0000-0000-000000000006', 2996944, 'Lyon', 'Night Ferry Trio', '0', 'Night Ferry Trio', 'Le Caveau Bleu', '2027-01-15 19:30Z', false, 'Europe/Paris', 'https://le-caveau-bleu.example', false);
INSERT INTO users (id, email, display_name, interests, free_times, home_city, lat, lng, time_zone, tier, is_onboarded, created_at) VALUES
  ('00000000-0000-0000-0000-000000000007', 'sam@example.com', 'Sam', '["food", "games", "outdoors", "music"]', '[{"day": 4, "end": "23:00", "start": "18:00"}]', 'Lyon', 45.764, 4.8357, 'Europe/Paris', 'free', true, '2027-01-11 02:10Z'),
  ('00000000-0000-0000-0000-000000000008', 'theo@example.com', 'Theo', '["food", "film", "drinks"]', '[{"day": 4, "end": "23:00", "start": "18:00"}]', 'Lyon', 45.764, 4.8357, 'Europe/Paris', 'free', true, '2027-01-11 02:10Z'),
  ('00000000-0000-0000-0000-000000000009', 'ines@example.com', 'Ines', '["art", "desserts", "dancing", "music"]', '[{"day": 4, "end": "23:00", "start": "18:00"}]', 'Lyon', 45.764, 4.8357, 'Europe/Paris', 'free', true, '2027-01-11 02:10Z'),
  ('00000000-0000-0000-0000-000000000010', 'noor@example.com', 'Noor', '["outdoors", "coffee", "games", "books"]', '[{"day": 4, "end": "23:00", "start": "18:00"}]', 'Lyon', 45.764, 4.8357, 'Europe/Paris', 'free', true, '2027-01-11 02:10Z'),
  ('00000000-0000-0000-0000-000000000011', 'alex@example.com', 'Alex', '["sports", "outdoors"]', '[{"day": 4, "end": "23:00", "start": "18:00"}]', 'Lyon', 45.764, 4.8357, 'Europe/Paris', 'free', true, '2027-01-11 02:10Z');
INSERT INTO chats (id, name, room_type, visibility, owner_id, created_at, last_message_at, thread_version, last_sequence_number) VALUES
  ('00000000-0000-0000-0000-000000000002', 'Friday crew', 'friends', 'public', '00000000-0000-0000-0000-000000000007', '2027-01-11 02:10Z', '2027-01-11 02:10Z', 23, 14),
  ('00000000-0000-0000-0000-000000000013', 'Book swap', 'general', 'private', '00000000-0000-0000-0000-000000000007', '2027-01-11 02:10Z', '2027-01-11 02:10Z', 6, 5),
  ('00000000-0000-0000-0000-000000000014', 'Who does the dishes', 'settle', 'private', '00000000-0000-0000-0000-000000000007', '2027-01-11 02:10Z', '2027-01-11 02:10Z', 5, 4),
  ('00000000-0000-0000-0000-000000000015', 'Sunday hike', 'general', 'public', '00000000-0000-0000-0000-000000000007', '2027-01-11 02:10Z', '2027-01-07 02:15Z', 6, 5);
INSERT INTO friend_requests (sender_id, recipient_id, created_at) VALUES
  ('00000000-0000-0000-0000-000000000011', '00000000-0000-0000-0000-000000000009', '2027-01-11 02:10Z');
INSERT INTO friendships (user_id, friend_id, created_at) VALUES
  ('00000000-0000-0000-0000-000000000007', '00000000-0000-0000-0000-000000000010', '2027-01-11 02:10Z');
INSERT INTO usages (user_id, quota, period_start, used_count) VALUES
  ('00000000-0000-0000-0000-000000000007', 'weeklyIdeas', '2027-01-09', 1);
INSERT INTO attachments (id, chat_id, uploader_id, client_id, sequence_number, kind, file_name, content_type, byte_count, width, height, waveform, created_at) VALUES
  ('00000000-0000-0000-0000-000000000016', '00000000-0000-0000-0000-000000000015', '00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000017', 1, 'image', 'Morning.jpg', 'image/jpeg', 32978, 1200, 800, '{}', '2027-01-11 02:10Z');
INSERT INTO games (id, chat_id, client_id, type, topic, state, version, prompt_ids, created_at, ended_at) VALUES
  ('00000000-0000-0000-0000-000000000003', '00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000018', 'trivia', 'film-tv', '{"step": 16, "phase": "finished", "round": 5, "rounds": 5, "source": "pack", "current": {"choices": {"00000000-0000-0000-0000-000000000009": 2, "00000000-0000-0000-0000-000000000010": 3, "00000000-0000-0000-0000-000000000008": 2, "00000000-0000-0000-0000-000000000007": 3}, "options": ["Kolkata", "Chennai", "Mumbai", "Delhi"], "is_voided": false, "speed_bonuses": {"00000000-0000-0000-0000-000000000009": 50, "00000000-0000-0000-0000-000000000010": 50, "00000000-0000-0000-0000-000000000008": 50, "00000000-0000-0000-0000-000000000007": 50}, "void_voter_ids": []}, "players": [{"id": "00000000-0000-0000-0000-000000000010", "score": 600, "has_left": false}, {"id": "00000000-0000-0000-0000-000000000007", "score": 450, "has_left": false}, {"id": "00000000-0000-0000-0000-000000000008", "score": 600, "has_left": false}, {"id": "00000000-0000-0000-0000-000000000009", "score": 750, "has_left": false}], "prompts": [{"answer": "Balloons", "question": "What lifts Carl''s house into the sky in Up?", "wrong_answers": ["A tornado", "Kites", "Pigeons"]}, {"answer": "Snakes", "question": "Which animals frighten Indiana Jones the most?", "wrong_answers": ["Spiders", "Rats", "Bats"]}, {"answer": "Sloth", "question": "What kind of animal is Sid in Ice Age?", "wrong_answers": ["Weasel", "Opossum", "Beaver"]}, {"answer": "Red", "question": "Which pill does Neo take in The Matrix (1999)?", "wrong_answers": ["Blue", "Green", "White"]}, {"answer": "Mumbai", "question": "Which city is the home of Bollywood?", "wrong_answers": ["Delhi", "Kolkata", "Chennai"]}], "is_paused": false, "deadline_at": null, "host_comment": null, "round_points": {"00000000-0000-0000-0000-000000000009": 150, "00000000-0000-0000-0000-000000000008": 150}, "timer_seconds": 30, "last_action_at": "2027-01-11T02:10:00.428630Z", "acted_player_ids": [], "phase_started_at": "2027-01-11T02:10:00.428630Z", "round_player_ids": ["00000000-0000-0000-0000-000000000010", "00000000-0000-0000-0000-000000000007", "00000000-0000-0000-0000-000000000008", "00000000-0000-0000-0000-000000000009"], "first_model_round": null, "recent_client_ids": [], "expected_player_ids": []}', 2, '["f63a3bcac1d5", "8493962212c1", "8382ada78589", "80d31d60e642", "0c1a0f161300"]', '2027-01-11 02:10Z', '2027-01-11 02:10Z');
INSERT INTO gift_ideas (author_id, recipient_id, price, id, chat_id, client_id, title, currency_code, created_at) VALUES
  ('00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000009', 8500, '00000000-0000-0000-0000-000000000019', '00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000020', 'Film camera', 'EUR', '2027-01-11 02:10Z');
INSERT INTO gift_splits (author_id, recipient_id, collector_id, total, id, chat_id, client_id, title, currency_code, created_at) VALUES
  ('00000000-0000-0000-0000-000000000010', '00000000-0000-0000-0000-000000000009', '00000000-0000-0000-0000-000000000010', 10000, '00000000-0000-0000-0000-000000000021', '00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000022', 'Pottery class for two', 'EUR', '2027-01-11 02:10Z');
INSERT INTO join_requests (chat_id, user_id, created_at) VALUES
  ('00000000-0000-0000-0000-000000000013', '00000000-0000-0000-0000-000000000008', '2027-01-11 02:10Z');
INSERT INTO memberships (chat_id, user_id, status, joined_at, last_read_sequence_number, is_muted) VALUES
  ('00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000010', 'active', '2027-01-11 02:10Z', 9, false),
  ('00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000007', 'active', '2027-01-11 02:10Z', 7, false),
  ('00000000-0000-0000-0000-000000000014', '00000000-0000-0000-0000-000000000007', 'active', '2027-01-11 02:10Z', 1, false),
  ('00000000-0000-0000-0000-000000000013', '00000000-0000-0000-0000-000000000007', 'active', '2027-01-11 02:10Z', 3, false),
  ('00000000-0000-0000-0000-000000000015', '00000000-0000-0000-0000-000000000007', 'active', '2027-01-11 02:10Z', 5, false);
INSERT INTO notes (id, chat_id, client_id, author_id, text, created_at) VALUES
  ('00000000-0000-0000-0000-000000000023', '00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000024', '00000000-0000-0000-0000-000000000010', 'Noor is vegetarian', '2027-01-11 02:10Z');
INSERT INTO plans (id, creator_id, client_id, title, occasion, state, invite_text, starts_at, time_zone, place_id, place_name, address, website, phone, is_show_cancelled, source_chat_id, revision, created_at) VALUES
  ('00000000-0000-0000-0000-000000000012', '00000000-0000-0000-0000-000000000010', '00000000-0000-0000-0000-000000000025', 'Ramen night', 'none', 'on', '', '2027-01-15 18:30Z', 'Europe/Paris', '00000000-0000-0000-0000-000000000005', 'Nori', '12 Rue des Tables, Lyon', 'https://nori.example', '04 65 71 00 12', false, '00000000-0000-0000-0000-000000000002', 0, '2027-01-11 02:10Z'),
  ('00000000-0000-0000-0000-000000000026', '00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000027', 'Game night at Theo’s', 'gamenight', 'invited', 'I finally have enough chairs. Bring a game you think you can win.', '2027-01-23 19:00Z', 'Europe/Paris', NULL, 'Theo’s flat', '8 Rue Papillon, Lyon', NULL, NULL, false, NULL, 0, '2027-01-11 02:10Z');
INSERT INTO wishes (author_id, price, url, claimed_by_id, id, chat_id, client_id, title, currency_code, created_at) VALUES
  ('00000000-0000-0000-0000-000000000009', 3400, 'https://atelier.example/watercolour', '00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000028', '00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000029', 'Watercolour travel set', 'EUR', '2027-01-11 02:10Z');
INSERT INTO checklist_items (id, plan_id, position, text, done, claimed_by_id) VALUES
  ('00000000-0000-0000-0000-000000000030', '00000000-0000-0000-0000-000000000026', 2, 'A party game', false, '00000000-0000-0000-0000-000000000010');
INSERT INTO game_results (game_id, user_id, is_winner) VALUES
  ('00000000-0000-0000-0000-000000000003', '00000000-0000-0000-0000-000000000007', false);
INSERT INTO gift_shares (id, split_id, user_id, payer_index, amount, paid_amount) VALUES
  ('00000000-0000-0000-0000-000000000031', '00000000-0000-0000-0000-000000000021', '00000000-0000-0000-0000-000000000007', 2, 3333, 0);
INSERT INTO gift_votes (idea_id, user_id) VALUES
  ('00000000-0000-0000-0000-000000000019', '00000000-0000-0000-0000-000000000008');
INSERT INTO messages (id, chat_id, sequence_number, thread_version, author_id, client_id, kind, status, text, mentioned_user_ids, is_from_assistant, card, created_at) VALUES
  ('00000000-0000-0000-0000-000000000032', '00000000-0000-0000-0000-000000000002', 2, 3, '00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000033', 'text', 'complete', 'LEGEND', '{}', false, NULL, '2027-01-11 02:01Z'),
  ('00000000-0000-0000-0000-000000000034', '00000000-0000-0000-0000-000000000013', 4, 5, '00000000-0000-0000-0000-000000000010', '00000000-0000-0000-0000-000000000035', 'text', 'complete', 'What do we read next?', '{}', false, '{"id": "00000000-0000-0000-0000-000000000036", "type": "poll"}', '2027-01-11 02:10Z'),
  ('00000000-0000-0000-0000-000000000037', '00000000-0000-0000-0000-000000000014', 3, 4, '00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000038', 'text', 'complete', '@Emcee does the cook ever wash up?', '{}', false, NULL, '2027-01-11 02:10Z'),
  ('00000000-0000-0000-0000-000000000039', '00000000-0000-0000-0000-000000000002', 1, 16, '00000000-0000-0000-0000-000000000009', '00000000-0000-0000-0000-000000000040', 'text', 'complete', 'I finally handed in the thesis 🎓', '{}', false, NULL, '2027-01-11 02:00Z'),
  ('00000000-0000-0000-0000-000000000041', '00000000-0000-0000-0000-000000000002', 12, 13, '00000000-0000-0000-0000-000000000008', NULL, 'game', 'complete', 'Game night: final scores', '{}', false, '{"id": "00000000-0000-0000-0000-000000000042", "type": "hostResult"}', '2027-01-11 02:10Z');
INSERT INTO plan_responses (plan_id, user_id, answer, invited_at) VALUES
  ('00000000-0000-0000-0000-000000000012', '00000000-0000-0000-0000-000000000010', 'yes', '2027-01-11 02:10Z');
INSERT INTO weekly_ideas (id, week_start, first_user_id, second_user_id, place_id, suggested_at) VALUES
  ('00000000-0000-0000-0000-000000000043', '2027-01-10', '00000000-0000-0000-0000-000000000010', '00000000-0000-0000-0000-000000000007', '00000000-0000-0000-0000-000000000004', '2027-01-16 09:00Z');
INSERT INTO cases (id, chat_id, question_message_id, is_open) VALUES
  ('00000000-0000-0000-0000-000000000044', '00000000-0000-0000-0000-000000000014', '00000000-0000-0000-0000-000000000037', true);
INSERT INTO host_mode_results (id, message_id, posted_by_id, client_id, game_type, local_players) VALUES
  ('00000000-0000-0000-0000-000000000042', '00000000-0000-0000-0000-000000000041', '00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000045', 'charades', '[{"name": "Theo", "score": 700}, {"name": "Mamie Odette", "score": 1100}, {"name": "Lou", "score": 900}]');
INSERT INTO polls (id, chat_id, message_id, allows_multiple, is_closed, version) VALUES
  ('00000000-0000-0000-0000-000000000036', '00000000-0000-0000-0000-000000000013', '00000000-0000-0000-0000-000000000034', false, false, 3);
INSERT INTO reactions (message_id, user_id, emoji, created_at) VALUES
  ('00000000-0000-0000-0000-000000000039', '00000000-0000-0000-0000-000000000007', '🎉', '2027-01-11 02:10Z');
INSERT INTO weekly_answers (idea_id, user_id, answer) VALUES
  ('00000000-0000-0000-0000-000000000043', '00000000-0000-0000-0000-000000000010', 'yes');
INSERT INTO case_sides (case_id, user_id, created_at) VALUES
  ('00000000-0000-0000-0000-000000000044', '00000000-0000-0000-0000-000000000007', '2027-01-11 02:10Z');
INSERT INTO poll_options (id, poll_id, position, text) VALUES
  ('00000000-0000-0000-0000-000000000046', '00000000-0000-0000-0000-000000000036', 1, 'Circe');
INSERT INTO time_searches (id, chat_id, created_at) VALUES
  ('00000000-0000-0000-0000-000000000047', '00000000-0000-0000-0000-000000000013', '2027-01-11 02:10Z');
INSERT INTO poll_votes (option_id, user_id, created_at) VALUES
  ('00000000-0000-0000-0000-000000000046', '00000000-0000-0000-0000-000000000009', '2027-01-11 02:10Z');
INSERT INTO time_search_participants (time_search_id, user_id, created_at) VALUES
  ('00000000-0000-0000-0000-000000000047', '00000000-0000-0000-0000-000000000009', '2027-01-11 02:10Z');
INSERT INTO user_sessions (id, user_id, created_at, expires_at) VALUES
  ('00000000-0000-0000-0000-000000000048', '00000000-0000-0000-0000-000000000007', '2027-01-11 02:10Z', '2027-02-11 02:10Z');
INSERT INTO push_tokens (value, platform, user_id, session_id) VALUES
  ('0123abcd', 'ios', '00000000-0000-0000-0000-000000000007', '00000000-0000-0000-0000-000000000048');
INSERT INTO subscriptions (store, subscription_id, tier, user_id, purchased_at, reported_at, expires_at, is_replaced) VALUES
  ('appStore', '2000000123', 'plus', '00000000-0000-0000-0000-000000000010', '2026-12-01 10:00Z', '2026-12-01 10:00Z', '2027-01-01 10:00Z', false);
INSERT INTO invites (id, code, chat_id, created_by_id, created_at, expires_at, max_uses, use_count) VALUES
  ('00000000-0000-0000-0000-000000000049', 'ABCD2345', '00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000007', '2027-01-11 02:10Z', '2027-01-18 02:10Z', 10, 1);
INSERT INTO action_cards (id, chat_id, type, content) VALUES
  ('00000000-0000-0000-0000-000000000050', '00000000-0000-0000-0000-000000000002', 'note', '{"text": "No nuts"}');
INSERT INTO reports (id, client_id, reporter_id, reported_user_id, message_id, message_text, reason, details, created_at) VALUES
  ('00000000-0000-0000-0000-000000000051', '00000000-0000-0000-0000-000000000052', '00000000-0000-0000-0000-000000000007', '00000000-0000-0000-0000-000000000008', '00000000-0000-0000-0000-000000000032', 'LEGEND', 'spam', '', '2027-01-11 02:10Z');
UPDATE chats SET pinned_plan_id = '00000000-0000-0000-0000-000000000012' WHERE name = 'Friday crew';
