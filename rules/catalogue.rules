    // Catalogue
