// Google's libraries otherwise request the cloud metadata address. Import this module first.
process.env.METADATA_SERVER_DETECTION = 'none';
