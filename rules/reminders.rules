    // Reminders
