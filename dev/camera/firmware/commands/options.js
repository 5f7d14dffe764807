import { z } from "zod";

export const optionCommands = {
  "camera.getOptions": {
    role: "viewer",
    parameters: z.strictObject({ optionNames: z.array(z.string()) }),
    run: ({ options }, { optionNames }) => ({
      options: options.read(optionNames),
    }),
  },
  "camera.setOptions": {
    role: "operator",
    parameters: z.strictObject({
      options: z.looseObject({}),
      _ifVersion: z.int().optional(),
    }),
    run: ({ options }, parameters) => ({
      _settingsVersion: options.write(
        parameters.options,
        parameters._ifVersion,
      ),
    }),
  },
};
