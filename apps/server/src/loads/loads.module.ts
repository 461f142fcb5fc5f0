import { Module } from '@nestjs/common';
import { Loader } from './loader.ts';

@Module({ providers: [Loader], exports: [Loader] })
export class LoadsModule {}
