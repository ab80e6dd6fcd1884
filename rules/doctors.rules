    // Doctors
