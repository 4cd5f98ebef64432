import sharp from 'sharp';

// These settings are process-wide, and each thread that loads sharp resets them.
// The operation cache would keep photos in memory after their reply.
sharp.cache(false);
// Photos already run side by side, and one thread each fragments memory less.
sharp.concurrency(1);

export { sharp };
