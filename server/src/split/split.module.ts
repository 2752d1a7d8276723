import { Module } from '@nestjs/common';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { SplitController } from './split.controller.js';
import { SplitService } from './split.service.js';

@Module({
  imports: [RateLimitModule],
  controllers: [SplitController],
  providers: [SplitService],
})
export class SplitModule {}
