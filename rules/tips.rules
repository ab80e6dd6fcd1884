    // Tips

    match /tips/{tipId} {
      allow get: if resource.data.isPublished || isOperator();
      allow list: if (resource.data.isPublished == true && hasLimit(50)) || isOperator();
    }
