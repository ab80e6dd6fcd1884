    // Video
