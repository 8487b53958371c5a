import { findRemainingValues } from './unverified-values';

describe('findRemainingValues', () => {
  it.each([
    ['40%', 'Up 40%.'],
    ['40%', 'Up 40 percent'],
    ['40%', '売上が40%増えた'],
    ['1,200', 'We have 1200 users'],
    ['1.5%', 'Nur 1,5 % Abwanderung'],
    ['$1.2M', 'We raised $1.2 million'],
    ['acme.co', 'Visit ACME.co.'],
    ['acme.co', 'Visit https://acme.co/pricing'],
    ['acme.co', '詳しくはacme.coへ'],
    ['acme.co/?a=(1)', 'Visit acme.co/?a=(1)'],
    ['@ann', 'Thanks, @anna and @ann!'],
  ])('finds %j in %j', (value, text) => {
    expect(findRemainingValues([value], text)).toEqual([value]);
  });

  it.each([
    ['40%', 'Up a lot'],
    ['40%', 'Up 140%'],
    ['40%', 'Up 40.5%'],
    ['1.5%', 'Up 15%'],
    ['$25', 'It costs $2.5'],
    ['acme.co', 'Visit acme.com'],
    ['acme.co', 'Visit getacme.co'],
    ['@ann', 'Thanks, @anna'],
  ])('does not find %j in the correction %j', (value, text) => {
    expect(findRemainingValues([value], text)).toEqual([]);
  });
});
