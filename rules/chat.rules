    // Chat
