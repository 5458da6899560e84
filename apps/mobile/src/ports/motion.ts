export type MotionPort = object;
