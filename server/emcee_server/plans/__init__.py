"""Plans with their invitations, answers, checklists and reminders."""
