import { Module } from '@nestjs/common';
import { DefenseController } from './defense/defense.controller.ts';
import { GamesController } from './games/games.controller.ts';
import { InjuriesController } from './injuries/injuries.controller.ts';
import { PlayersController } from './players/players.controller.ts';
import { TrendsController } from './trends/trends.controller.ts';

/** The routes that only read the league. */
@Module({
  controllers: [
    PlayersController,
    GamesController,
    TrendsController,
    DefenseController,
    InjuriesController,
  ],
})
export class ResearchModule {}
