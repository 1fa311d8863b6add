import styled from 'styled-components/native';

const VerticalStack = styled.View<{$gap: number}>`
  flex-shrink: 1;
  gap: ${({$gap}) => $gap}px;
`;

export default VerticalStack;
