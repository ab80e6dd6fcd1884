    // Records
