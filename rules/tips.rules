    // Tips
