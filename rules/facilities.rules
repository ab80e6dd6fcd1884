    // Facilities
