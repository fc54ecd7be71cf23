// Google's client libraries otherwise probe the cloud metadata server for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.GCE_METADATA_HOST = '127.0.0.1:9';
