import { createChat, createUser, expect, test } from './support';

test('friends vote on a gift and split it live, hidden from its recipient', async ({ openApp }) => {
  const [sam, noor, ines] = await Promise.all([
    createUser('Sam'),
    createUser('Noor'),
    createUser('Ines'),
  ]);
  const chat = await createChat(sam, [noor, ines], { roomType: 'friends' });
  const path = `/chats/${chat.id}/gifts`;
  const samPage = await openApp(sam, path, { locale: 'de-DE' });
  const noorPage = await openApp(noor, path, { locale: 'en-US' });

  await samPage.getByRole('button', { name: 'Add an idea' }).click();
  await samPage.getByRole('radio', { name: 'Ines' }).click();
  await samPage.getByRole('textbox', { name: 'Gift' }).fill('Film camera');
  await samPage.getByRole('textbox', { name: 'Price' }).fill('24,51');
  await samPage.getByRole('button', { name: /^Currency/ }).click();
  await samPage.getByRole('radio', { name: 'Euro' }).click();
  await samPage.getByRole('button', { name: 'Save' }).click();
  await noorPage.getByRole('checkbox', { name: 'Vote for Film camera' }).click();
  await expect(samPage.getByRole('checkbox', { name: 'Film camera, 1 vote' })).toBeVisible();

  await samPage.getByRole('button', { name: 'Film camera' }).click();
  await samPage.getByRole('button', { name: 'Split the cost' }).click();
  await samPage.getByRole('button', { name: 'Start the split' }).click();
  await expect(noorPage.getByRole('checkbox', { name: 'Sam, €12.26' })).toBeVisible();
  await noorPage.getByRole('button', { name: 'Mark my share paid' }).click();
  await expect(samPage.getByRole('checkbox', { name: /Noor, 12,25/ })).toBeChecked();

  const inesPage = await openApp(ines, path);
  await expect(inesPage.getByText('Plan a surprise')).toBeVisible();
  await expect(inesPage.getByText('Film camera')).toHaveCount(0);
});
