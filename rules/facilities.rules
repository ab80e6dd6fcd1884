    // Facilities

    match /facilities/{facilityId} {
      allow get: if resource.data.verified || isOperator();
      allow list: if (resource.data.verified == true && hasLimit(250)) || isOperator();
    }

    match /facilityTombstones/{facilityId} {
      allow list: if hasLimit(250);
    }
