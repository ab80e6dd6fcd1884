    // Prescriptions
