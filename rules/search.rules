    // The app fetches a shard by id, so no client lists them.
    match /searchShards/{shardId} {
      allow get: if true;
    }
