    // Orders
