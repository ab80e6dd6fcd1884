    // Appointments
