    // Catalogue

    match /products/{productId} {
      allow get: if resource == null || resource.data.active || isOperator();
      allow list: if (resource.data.active == true && hasLimit(50)) || isOperator();
    }

    match /suppliers/{supplierId} {
      allow get: if resource == null || resource.data.active || isOperator();
      allow list: if (resource.data.active == true && hasLimit(50)) || isOperator();
    }
