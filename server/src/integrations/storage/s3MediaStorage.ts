import type { Readable } from 'node:stream';

import { S3 } from '@aws-sdk/client-s3';
import { random, retry } from 'es-toolkit';

import type { S3Config } from './config';
import { streamFile, type MediaStorage } from './mediaStorage';

// A download holds its socket for as long as the phone reads. The SDK's default is 50.
const AGENT_OPTIONS = { maxSockets: 500 };

// S3 expects clients to repeat a failed request. The SDK does, unless the body is a stream.
const STREAM_RETRY_OPTIONS = {
  retries: 2,
  delay: (attemptIndex: number): number => random(50, 100) * 2 ** attemptIndex,
};

/** Every option that the SDK would look up in the environment or a metadata service is explicit. */
export function createS3Client(config: S3Config): S3 {
  return new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // The default sends streams with aws-chunked encoding, which not every S3 server decodes.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

export function createS3MediaStorage(config: S3Config): MediaStorage {
  const client = createS3Client(config);
  const bucket = config.S3_BUCKET;

  return {
    async putObject(key, content) {
      const sendBody = (body: Buffer | Readable): Promise<unknown> =>
        client.putObject({
          Bucket: bucket,
          Key: key,
          Body: body,
          ContentLength: content.byteLength,
        });
      if (Buffer.isBuffer(content)) await sendBody(content);
      else await retry(() => streamFile(content, sendBody), STREAM_RETRY_OPTIONS);
    },
    async getObject(key) {
      const response = await client.getObject({ Bucket: bucket, Key: key });
      // The SDK's type also covers browsers. In Node the body is always a Readable.
      return response.Body as Readable;
    },
    async deleteObject(key) {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
