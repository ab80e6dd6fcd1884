    // Diagnostics
