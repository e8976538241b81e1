// The text of the Licenses screen.
import { defineMessages } from '../defineMessages';

export const licenses = defineMessages(
  {
    title: 'Licenses',
    dataGroup: 'Dictionary and data',
    contentGroup: 'Zilu’s content',
    fontGroup: 'Fonts',
    libraryGroup: 'Libraries',
    cedict:
      'The dictionary is adapted from CC-CEDICT, published by MDBG and its contributors under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). Zilu merges, reorders and rewords its entries, and shares the result under the same license.',
    hskTitle: 'HSK levels',
    hsk: 'HSK 3.0 words follow the exam syllabus of 2025, as transcribed by Punpuf. HSK 2.0 levels follow the 2012 list, from hskhsk.com. Grammar levels follow the 2021 standard, as transcribed by ivankra. The transcriptions are under the MIT license.',
    jieba: 'Word frequencies and parts of speech. MIT license.',
    unicode:
      'Reading counts from Unihan, and radical equivalents. © Unicode, Inc., Unicode License v3.',
    polyphones:
      'The rules that choose a reading were tuned on the CPP data set by Kyubyong Park and Seanie Lee. Apache 2.0 license.',
    writingTitle: 'Glosses and examples',
    writing:
      'The glosses, examples, grammar explanations and chengyu stories are model-written and model-reviewed: AI language models wrote and checked them.',
    audioTitle: 'Audio',
    audio:
      'The voice is synthetic. It was made with the FastSpeech 2 and MB-MelGAN models of TensorFlowTTS, trained on DataBaker’s Chinese Standard Mandarin Speech Corpus. The clips are for non-commercial use, under CC BY-NC-SA 4.0.',
  },
  {
    title: 'Licencias',
    dataGroup: 'Diccionario y datos',
    contentGroup: 'Contenido de Zilu',
    fontGroup: 'Tipografías',
    libraryGroup: 'Bibliotecas de software',
    cedict:
      'El diccionario es una adaptación de CC-CEDICT, publicado por MDBG y sus colaboradores con licencia CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). Zilu une, reordena y reformula sus entradas, y comparte el resultado con la misma licencia.',
    hskTitle: 'Niveles HSK',
    hsk: 'Las palabras de HSK 3.0 siguen el programa de examen de 2025, transcrito por Punpuf. Los niveles de HSK 2.0 siguen la lista de 2012, de hskhsk.com. Los niveles de gramática siguen la norma de 2021, transcrita por ivankra. Las transcripciones tienen licencia MIT.',
    jieba: 'Frecuencias y clases de palabras. Licencia MIT.',
    unicode:
      'Recuentos de lecturas de Unihan y equivalencias de radicales. © Unicode, Inc., Unicode License v3.',
    polyphones:
      'Las reglas que eligen una lectura se ajustaron con el conjunto de datos CPP, de Kyubyong Park y Seanie Lee. Licencia Apache 2.0.',
    writingTitle: 'Significados y ejemplos',
    writing:
      'Los significados, los ejemplos, las explicaciones de gramática y las historias de los chengyu fueron escritos y revisados por modelos de lenguaje de IA.',
    audioTitle: 'Audio',
    audio:
      'La voz es sintética. Se generó con los modelos FastSpeech 2 y MB-MelGAN de TensorFlowTTS, entrenados con el Chinese Standard Mandarin Speech Corpus de DataBaker. Los audios son para uso no comercial, con licencia CC BY-NC-SA 4.0.',
  },
);
